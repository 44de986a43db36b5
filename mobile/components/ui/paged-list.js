import { FlashList } from '@shopify/flash-list';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import Button from './button';
import QueryRefreshControl from './query-refresh-control';
import QueryState, { isUnavailable } from './query-state';
import ScrollEdge from './scroll-edge';
import Text from './text';
import { useScrollOverflow } from './use-scroll-overflow';
import { SPACING } from '../../constants/theme';
import { useTheme } from '../../hooks/use-theme';

const getItemId = (item) => item.id;

const ItemSeparator = () => <View style={styles.separator} />;

const NextPageStatus = ({ query }) => {
  const { t } = useTranslation();
  const { colors } = useTheme();

  if (query.isFetchingNextPage) {
    return (
      <ActivityIndicator
        accessibilityLabel={t('ui.loading')}
        color={colors.primary}
        style={styles.status}
      />
    );
  }
  if (!query.isFetchNextPageError) return null;

  return (
    <View style={styles.status}>
      <Text variant="secondary" align="center">
        {t('ui.error.nextPage')}
      </Text>
      <Button
        label={t('ui.retry')}
        icon="refresh"
        variant="link"
        onPress={() => query.fetchNextPage()}
      />
    </View>
  );
};

/** `query` is a result of usePagedQuery, whose `data` is the array of all loaded items. */
const PagedList = ({ query, emptyState, skeleton, header, footer, ...listProps }) => {
  const { overflowsTop, scrollProps } = useScrollOverflow();
  // fetchNextPage would cancel a running refetch and leave the earlier pages stale.
  const canFetchNextPage = query.hasNextPage && !query.isFetching && !query.isFetchNextPageError;

  return (
    <>
      {overflowsTop && <ScrollEdge />}
      <FlashList
        data={isUnavailable(query) ? [] : (query.data ?? [])}
        keyExtractor={getItemId}
        ItemSeparatorComponent={ItemSeparator}
        ListHeaderComponent={header ? <View style={styles.header}>{header}</View> : null}
        ListEmptyComponent={
          <QueryState query={query} skeleton={skeleton}>
            {() => emptyState}
          </QueryState>
        }
        ListFooterComponent={
          <>
            <NextPageStatus query={query} />
            {footer}
          </>
        }
        refreshControl={<QueryRefreshControl query={query} />}
        onScroll={scrollProps.onScroll}
        onEndReached={canFetchNextPage ? () => query.fetchNextPage() : undefined}
        // FlashList's default would insert a new first item above the viewport, where nobody sees it.
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.content}
        {...listProps}
      />
    </>
  );
};

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    paddingBottom: SPACING.lg,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.xs,
  },
  header: { gap: SPACING.md, paddingBottom: SPACING.md },
  separator: { height: SPACING.md },
  status: { paddingTop: SPACING.lg },
});

export default PagedList;
