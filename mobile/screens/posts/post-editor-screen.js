import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import PostForm from '../../components/posts/post-form';
import PostMenu from '../../components/posts/post-menu';
import SectionSkeleton from '../../components/profile/detail/section-skeleton';
import Header from '../../components/ui/header';
import QueryState, { isUnavailable } from '../../components/ui/query-state';
import Screen from '../../components/ui/screen';
import { SPACING } from '../../constants/theme';
import { useMe } from '../../hooks/use-me';
import { usePost } from '../../hooks/use-posts';
import { buildNewPostValues, buildPostValues } from '../../utils/post-form';

const FINAL_ACTIONS = ['close', 'delete'];

const FormSkeleton = () => {
  const { t } = useTranslation();

  return (
    <View accessible role="progressbar" aria-label={t('ui.loading')} style={styles.skeleton}>
      <SectionSkeleton />
      <SectionSkeleton />
      <SectionSkeleton />
    </View>
  );
};

const PostEditorScreen = ({ navigation, route }) => {
  const { t } = useTranslation();
  const { data: me } = useMe();
  const formRef = useRef(null);
  const postId = route.params?.postId;
  const query = usePost(postId);
  const post = isUnavailable(query) ? undefined : query.data;

  const leaveAfterFinalAction = (action) => {
    if (!FINAL_ACTIONS.includes(action)) return;
    formRef.current.allowLeaving();
    navigation.goBack();
  };

  const header = (
    <Header
      title={postId ? t('posts.editor.editTitle') : t('posts.editor.createTitle')}
      onClose={navigation.goBack}
      right={post && <PostMenu post={post} onDone={leaveAfterFinalAction} />}
    />
  );

  if (postId && !post) {
    return (
      <Screen scrollable header={header}>
        <QueryState query={query} skeleton={<FormSkeleton />} />
      </Screen>
    );
  }

  const defaultValues = post ? buildPostValues(post) : buildNewPostValues(me.profile);
  return <PostForm ref={formRef} postId={postId} defaultValues={defaultValues} header={header} />;
};

const styles = StyleSheet.create({
  skeleton: { gap: SPACING.md },
});

export default PostEditorScreen;
