import { Fragment, type ComponentProps, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ContentSummary } from '../../domain/incidentFile/contents';
import type { Department } from '../../domain/settings/department';
import { formatCount } from '../../domain/text/counts';
import { commonStyles } from '../../theme/commonStyles';
import { sizes, spacing } from '../../theme/metrics';
import { formatPeriodNumbers, getChoiceTitle } from '../share/formChoices';
import { AppText, Divider, IconTile } from '../ui';

type TileProps = Omit<ComponentProps<typeof IconTile>, 'size'>;

interface RowProps extends TileProps {
  title: string;
  subtitle: string;
}

export function ContentRow({ title, subtitle, ...tileProps }: RowProps): ReactElement {
  return (
    <View accessible style={styles.row}>
      <IconTile {...tileProps} size={sizes.touchTarget} />
      <View style={commonStyles.fill}>
        <AppText variant="bodyStrong">{title}</AppText>
        <AppText variant="caption" color="textSecondary">
          {subtitle}
        </AppText>
      </View>
    </View>
  );
}

interface DepartmentProps extends Pick<TileProps, 'tone'> {
  department: Department;
}

export function DepartmentRow({ department, tone }: DepartmentProps): ReactElement {
  const { agency, units, groups, hospitals } = department;
  const countText = [
    formatCount(units.length, 'unit'),
    formatCount(groups.length, 'group'),
    formatCount(hospitals.length, 'hospital'),
  ].join(', ');
  const subtitle = [agency, countText].filter(Boolean).join(' · ');
  return <ContentRow icon="hardHat" tone={tone} title="My department" subtitle={subtitle} />;
}

interface Props extends Pick<TileProps, 'tone'> {
  contents: readonly ContentSummary[];
}

export default function ContentList({ contents, tone }: Props): ReactElement {
  return (
    <View>
      {contents.map(({ source, periodNumbers, countText }, index) => (
        <Fragment key={source}>
          {index > 0 && <Divider />}
          {source === 'board' ? (
            <ContentRow icon="users" tone={tone} title="Board" subtitle={countText} />
          ) : (
            <ContentRow
              text={source}
              tone={tone}
              title={getChoiceTitle(source)}
              subtitle={`OP ${formatPeriodNumbers(periodNumbers)} · ${countText}`}
            />
          )}
        </Fragment>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.sm },
});
