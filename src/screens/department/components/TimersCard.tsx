import { Fragment, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import Icon from '../../../components/icons/Icon';
import MinutesSheet, { WORK_PERIOD_TEXTS } from '../../../components/MinutesSheet';
import { ALERT_NOTICE } from '../../../components/rollCall/ParClockSheet';
import { AppText, Card, Divider, ListRow } from '../../../components/ui';
import { formatDuration } from '../../../domain/time/duration';
import { useDepartment } from '../useDepartment';

const TIMER_TEXTS = {
  parIntervalMinutes: {
    title: 'PAR interval',
    noun: 'interval',
    description: `The PAR clock starts with a new incident’s Board. ${ALERT_NOTICE}`,
  },
  workPeriodMinutes: WORK_PERIOD_TEXTS,
};

type TimerKey = keyof typeof TIMER_TEXTS;

const TIMER_KEYS = Object.keys(TIMER_TEXTS) as TimerKey[];

export default function TimersCard(): ReactElement {
  const { department, saveDepartment } = useDepartment();
  const [editedKey, setEditedKey] = useState<TimerKey | null>(null);
  return (
    <Card title="Usual timers">
      <View>
        {TIMER_KEYS.map((key, index) => {
          const minutes = department[key];
          return (
            <Fragment key={key}>
              {index > 0 && <Divider />}
              <ListRow
                title={TIMER_TEXTS[key].title}
                trailing={
                  <>
                    <AppText color="textSecondary">
                      {minutes ? formatDuration(minutes) : 'Off'}
                    </AppText>
                    <Icon name="chevronRight" size={18} color="textSecondary" />
                  </>
                }
                onPress={() => setEditedKey(key)}
              />
            </Fragment>
          );
        })}
      </View>
      {editedKey && (
        <MinutesSheet
          {...TIMER_TEXTS[editedKey]}
          minutes={department[editedKey]}
          onChange={minutes => saveDepartment({ [editedKey]: minutes })}
          onClose={() => setEditedKey(null)}
        />
      )}
    </Card>
  );
}
