const DeleteAccountScreen = () => null;

export default DeleteAccountScreen;
