const PostDetailScreen = () => null;

export default PostDetailScreen;
