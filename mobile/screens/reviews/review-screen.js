const ReviewScreen = () => null;

export default ReviewScreen;
