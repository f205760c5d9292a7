const PortalPanel = () => null;

export default PortalPanel;
