const BillsPanel = () => null;

export default BillsPanel;
