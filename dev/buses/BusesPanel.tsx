const BusesPanel = () => null;

export default BusesPanel;
