import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { FormIcon, IconButton, ListRow } from '../../../components/ui';
import type { FormCode } from '../../../domain/formModel/template';
import { formatCount } from '../../../domain/text/counts';
import { getFormSummary } from '../../../templates/catalog';
import { commonStyles } from '../../../theme/commonStyles';
import { spacing } from '../../../theme/metrics';

interface Props {
  formCode: FormCode;
  onPreview: () => void;
  onShare: () => void;
}

export default function LibraryRow({ formCode, onPreview, onShare }: Props): ReactElement {
  const { shortTitle, pages, taskCount } = getFormSummary(formCode);
  const details = [
    formCode,
    ...(taskCount > 0 ? [formatCount(taskCount, 'task')] : []),
    formatCount(pages, 'page'),
  ];
  return (
    <View style={styles.row}>
      <ListRow
        title={shortTitle}
        subtitle={details.join(' · ')}
        accessibleName={[shortTitle, ...details].join(', ')}
        leading={<FormIcon formCode={formCode} />}
        onPress={onPreview}
        style={commonStyles.fill}
      />
      <IconButton
        icon="share"
        label={`Share ${shortTitle}`}
        variant="secondary"
        onPress={onShare}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});
