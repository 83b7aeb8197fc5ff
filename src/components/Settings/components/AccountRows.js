const AccountRows = () => null;

export default AccountRows;
