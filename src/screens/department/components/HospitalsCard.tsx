import { Fragment, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, Card, Divider, IconButton } from '../../../components/ui';
import { removeDuplicateNames } from '../../../domain/text/names';
import { commonStyles } from '../../../theme/commonStyles';
import { useDepartment } from '../useDepartment';
import NameListInput from './NameListInput';

export default function HospitalsCard(): ReactElement {
  const { department, saveDepartment } = useDepartment();
  const { hospitals } = department;
  return (
    <Card title="Hospitals">
      <NameListInput
        noun="hospitals"
        onAdd={names =>
          saveDepartment({ hospitals: removeDuplicateNames([...hospitals, ...names]) })
        }
      />
      {hospitals.length > 0 && (
        <View>
          {hospitals.map((name, index) => (
            <Fragment key={name}>
              {index > 0 && <Divider />}
              <View style={styles.row}>
                <AppText variant="bodyStrong" style={commonStyles.fill}>
                  {name}
                </AppText>
                <IconButton
                  icon="trash"
                  label={`Remove ${name}`}
                  variant="plain"
                  onPress={() =>
                    saveDepartment({ hospitals: hospitals.filter(item => item !== name) })
                  }
                />
              </View>
            </Fragment>
          ))}
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
});
