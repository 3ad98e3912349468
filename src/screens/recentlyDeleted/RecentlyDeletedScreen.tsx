import { useState, type ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import {
  AppText,
  Badge,
  Button,
  Card,
  ConfirmDialog,
  EmptyState,
  FieldMessage,
  Screen,
  showToast,
  TopBar,
} from '../../components/ui';
import type { DeletedItem } from '../../domain/incident/incident';
import { getRemainingDayCount, RETENTION_DAY_COUNT } from '../../domain/incident/retention';
import { formatCount } from '../../domain/text/counts';
import { formatDateTime } from '../../domain/time/timestamp';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import type { ScreenProps } from '../../navigation/routes';
import { useAppSelector, useAppStore } from '../../redux/hooks';
import { selectPeriod } from '../../redux/incidents/selectors';
import { selectDeletedItems } from '../../redux/recentlyDeleted/slice';
import { purgeDeletedItems, restoreDeletedItem } from '../../redux/recentlyDeleted/thunks';
import { selectSettings } from '../../redux/settings/slice';
import { commonStyles } from '../../theme/commonStyles';
import { spacing } from '../../theme/metrics';

export default function RecentlyDeletedScreen({
  navigation,
}: ScreenProps<'RecentlyDeleted'>): ReactElement {
  const items = useAppSelector(selectDeletedItems);
  const paddingBottom = useSafeAreaInsets().bottom + spacing.lg;
  return (
    <Screen>
      <TopBar
        title="Recently deleted"
        subtitle={`Kept for ${RETENTION_DAY_COUNT} days`}
        onBack={navigation.goBack}
      />
      {items.length > 0 ? (
        <FlatList
          data={items}
          contentContainerStyle={[commonStyles.column, styles.list, { paddingBottom }]}
          renderItem={({ item }) => <DeletedItemCard item={item} />}
        />
      ) : (
        <EmptyState
          icon="trash"
          title="Nothing here"
          message={`A deleted incident or period can be restored from here for ${RETENTION_DAY_COUNT} days.`}
        >
          <Button label="Back to incidents" onPress={navigation.goBack} />
        </EmptyState>
      )}
    </Screen>
  );
}

function DeletedItemCard({ item }: { item: DeletedItem }): ReactElement {
  const { dispatch, getState } = useAppStore();
  const dayCount = useAppSelector(state =>
    getRemainingDayCount(item, selectSettings(state).retention, Date.now()),
  );
  const [isConfirming, setIsConfirming] = useState(false);
  const { incident, period } = item;
  const title = period ? `OP ${period.index} of ${incident.name}` : incident.name;
  const details = period
    ? `Started ${formatDateTime(period.start)}`
    : `${incident.number ?? 'No number'} · ${formatCount(incident.periods.length, 'OP')}`;

  const restoring = useAsyncAction(async () => {
    await dispatch(restoreDeletedItem(item.id));
    const index = period && selectPeriod(getState(), period.id)?.index;
    showToast(
      index === period?.index
        ? `${title} restored`
        : `${title} restored as OP ${index}, because its number was taken`,
    );
  });

  return (
    <Card>
      <View style={styles.row}>
        <View style={styles.titles}>
          <AppText role="heading" variant="heading" numberOfLines={3}>
            {title}
          </AppText>
          <AppText variant="caption" color="textSecondary">
            {details}
          </AppText>
          <AppText variant="caption" color="textSecondary">
            {`Deleted ${formatDateTime(item.deletedAt)}`}
          </AppText>
        </View>
        <Badge label={`${formatCount(dayCount, 'day')} left`} />
      </View>
      {restoring.hasFailed && (
        <FieldMessage message="Could not restore it. Free up space and try again." />
      )}
      <View style={styles.row}>
        <Button
          label="Delete now"
          accessibleName={`Delete now, ${title}`}
          variant="dangerTinted"
          isCompact
          onPress={() => setIsConfirming(true)}
          style={styles.button}
        />
        <Button
          label="Restore"
          accessibleName={`Restore, ${title}`}
          icon="undo"
          isCompact
          isBusy={restoring.isRunning}
          onPress={restoring.runAction}
          style={styles.button}
        />
      </View>
      {isConfirming && (
        <ConfirmDialog
          title={`Erase ${title}?`}
          message="It is removed from this device. This cannot be undone."
          confirmLabel="Delete now"
          failureMessage="Could not erase it. Try again."
          onConfirm={() => dispatch(purgeDeletedItems([item]))}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.md, paddingHorizontal: spacing.lg },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-start', gap: spacing.sm },
  titles: { flexGrow: 1, flexBasis: '60%' },
  button: { flexGrow: 1, minWidth: '40%' },
});
