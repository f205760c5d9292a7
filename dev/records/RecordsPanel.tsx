const RecordsPanel = () => null;

export default RecordsPanel;
