const PostEditorScreen = () => null;

export default PostEditorScreen;
