import { Fragment, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Icon from '../../../components/icons/Icon';
import { AppText, Card, Divider, IconTile, Touchable } from '../../../components/ui';
import { commonStyles } from '../../../theme/commonStyles';
import { spacing } from '../../../theme/metrics';
import { LICENSE_NOTICES } from '../licenses';

export default function LicenseCard(): ReactElement {
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <Card>
      <Touchable
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={styles.toggle}
      >
        <IconTile icon="textFile" tone="neutral" />
        <AppText variant="heading" style={commonStyles.fill}>
          Open-source licenses
        </AppText>
        <Icon name={isExpanded ? 'chevronUp' : 'chevronDown'} size={20} />
      </Touchable>
      {isExpanded &&
        LICENSE_NOTICES.map(({ license, paragraphs, works }) => (
          <Fragment key={license}>
            <Divider />
            <AppText role="heading" variant="label" color="textSecondary">
              {license}
            </AppText>
            {Object.entries(works).map(([authors, names]) => (
              <View key={authors}>
                {names.map(name => (
                  <AppText key={name}>{name}</AppText>
                ))}
                <AppText variant="caption" color="textSecondary">{`© ${authors}`}</AppText>
              </View>
            ))}
            <AppText variant="footnote" color="textSecondary">
              {paragraphs.join('\n\n')}
            </AppText>
          </Fragment>
        ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  toggle: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
});
