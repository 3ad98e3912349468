import { memo, type ReactElement } from 'react';
import { Text, View } from 'react-native';
import Icon from '../../../components/icons/Icon';
import { AppText, FormIcon, IconTile, Touchable } from '../../../components/ui';
import type { OperationalPeriod } from '../../../domain/incident/incident';
import { getExcerpt } from '../../../domain/search/excerpt';
import { getFormCode, type SearchDocument } from '../../../domain/search/searchDocument';
import { useAppSelector } from '../../../redux/hooks';
import { selectIncident } from '../../../redux/incidents/selectors';
import { commonStyles } from '../../../theme/commonStyles';
import { spacing } from '../../../theme/metrics';
import { fonts } from '../../../theme/typography';
import { createThemedStyles } from '../../../theme/useTheme';

interface Props {
  document: SearchDocument;
  terms: readonly string[];
  showsIncident: boolean;
  /** The period in which a label or task of a blank form opens. */
  defaultPeriod: OperationalPeriod | undefined;
  onOpen: (document: SearchDocument) => void;
}

function renderIcon(target: SearchDocument['target']): ReactElement {
  if (!target) {
    return <IconTile icon="user" />;
  }
  return 'incidentId' in target ? (
    <IconTile icon="clipboard" />
  ) : (
    <FormIcon formCode={getFormCode(target)} />
  );
}

function ResultRow(props: Props): ReactElement {
  const { document, terms, showsIncident, defaultPeriod, onOpen } = props;
  const { text, location, target, period } = document;
  const styles = useStyles();
  const isIncident = target !== null && 'incidentId' in target;
  const openedPeriod = showsIncident && !isIncident ? (period ?? defaultPeriod) : undefined;
  const incidentName = useAppSelector(
    state => openedPeriod && selectIncident(state, openedPeriod.incidentId)?.name,
  );

  function renderMatches(source: string): ReactElement[] {
    return getExcerpt(source, terms).map((span, index) => (
      <Text key={index} style={span.isMatch && styles.match}>
        {span.text}
      </Text>
    ));
  }

  return (
    <Touchable onPress={() => onOpen(document)} style={styles.row}>
      {renderIcon(target)}
      <View style={commonStyles.fill}>
        <AppText variant="bodyStrong">{renderMatches(text)}</AppText>
        {openedPeriod && (
          <AppText variant="caption" color="accent" numberOfLines={1}>
            {period ? incidentName : `Opens in OP ${openedPeriod.index} of ${incidentName}`}
          </AppText>
        )}
        <AppText variant="caption" color="textSecondary" numberOfLines={2}>
          {period && `OP ${period.index} · `}
          {isIncident ? renderMatches(location) : location}
        </AppText>
      </View>
      <Icon name="chevronRight" size={18} />
    </Touchable>
  );
}

export default memo(ResultRow);

const useStyles = createThemedStyles(({ colors }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.md },
  match: { fontFamily: fonts.black, color: colors.text, backgroundColor: colors.highlight },
}));
