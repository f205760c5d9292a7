const AccountPanel = () => null;

export default AccountPanel;
