import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import Header from '../../ui/header';
import QueryRefreshControl from '../../ui/query-refresh-control';
import QueryState from '../../ui/query-state';
import Screen from '../../ui/screen';
import Text from '../../ui/text';

/**
 * A detail screen under a green header, which shows `title` past the scroll offset `titleOffset`.
 * `children` receives the data of `query`.
 */
const CoverScreen = ({ query, title, titleOffset, actions, footer, skeleton, children }) => {
  const navigation = useNavigation();
  const [isTitleVisible, setIsTitleVisible] = useState(false);

  const header = (
    <Header color="onCover" background="cover" onBack={navigation.goBack} right={actions}>
      {isTitleVisible && (
        <Text variant="heading" color="onCover" numberOfLines={1}>
          {title}
        </Text>
      )}
    </Header>
  );

  return (
    <Screen
      scrollable
      topColor="cover"
      header={header}
      footer={footer}
      refreshControl={<QueryRefreshControl query={query} />}
      onScroll={({ nativeEvent }) => setIsTitleVisible(nativeEvent.contentOffset.y > titleOffset)}
    >
      <QueryState query={query} skeleton={skeleton}>
        {children}
      </QueryState>
    </Screen>
  );
};

export default CoverScreen;
