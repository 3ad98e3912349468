import { memo, type ReactElement } from 'react';
import { Text, View } from 'react-native';
import Icon from '../../components/icons/Icon';
import AppText from '../../components/ui/AppText';
import FormIcon from '../../components/ui/FormIcon';
import IconTile from '../../components/ui/IconTile';
import Touchable from '../../components/ui/Touchable';
import { getExcerpt } from '../../domain/search/excerpt';
import { getFormCode, type SearchDocument } from '../../domain/search/searchDocument';
import { useAppSelector } from '../../redux/hooks';
import { selectIncident } from '../../redux/incidents/selectors';
import { commonStyles } from '../../theme/commonStyles';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { spacing } from '../../theme/metrics';
import { fonts } from '../../theme/typography';

interface Props {
  document: SearchDocument;
  terms: readonly string[];
  showsIncident: boolean;
  onOpen: (document: SearchDocument) => void;
}

function ResultRow({ document, terms, showsIncident, onOpen }: Props): ReactElement {
  const { text, location, target, period } = document;
  const styles = useStyles();
  const incidentName = useAppSelector(state =>
    showsIncident && period ? selectIncident(state, period.incidentId)?.name : undefined,
  );

  return (
    <Touchable onPress={() => onOpen(document)} style={styles.row}>
      {target ? <FormIcon formCode={getFormCode(target)} /> : <IconTile icon="user" />}
      <View style={commonStyles.fill}>
        <AppText variant="bodyStrong">
          {getExcerpt(text, terms).map((span, index) => (
            <Text key={index} style={span.isMatch && styles.match}>
              {span.text}
            </Text>
          ))}
        </AppText>
        {incidentName !== undefined && (
          <AppText variant="caption" color="accent" numberOfLines={1}>
            {incidentName}
          </AppText>
        )}
        <AppText variant="caption" color="textSecondary" numberOfLines={2}>
          {period ? `OP ${period.index} · ${location}` : location}
        </AppText>
      </View>
      <Icon name="chevronRight" size={18} />
    </Touchable>
  );
}

export default memo(ResultRow);

const useStyles = createThemedStyles(({ colors }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.md },
  match: { fontFamily: fonts.black, backgroundColor: colors.highlight },
}));
