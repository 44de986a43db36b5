const UserReviewsScreen = () => null;

export default UserReviewsScreen;
