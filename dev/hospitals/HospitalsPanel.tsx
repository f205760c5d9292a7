const HospitalsPanel = () => null;

export default HospitalsPanel;
