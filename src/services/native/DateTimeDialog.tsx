import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';
import type { DateTimePickerProps } from '../deviceServices';
import { logError } from '../errorLog';
import { formatPickerValue, parsePickerValue, PICKER_TIME_ZONE } from './pickerValue';

/**
 * The Android picker. The library's own component reopens the dialog, and resets the selection,
 * whenever the identity of a callback changes.
 */
export default function DateTimeDialog(props: DateTimePickerProps): null {
  const { mode, value, onChange, onClose } = props;

  const getInitialDate = useEffectEvent(() => parsePickerValue(mode, value));
  const reportResult = useEffectEvent((pickedDate: Date | null) => {
    if (pickedDate) {
      onChange(formatPickerValue(mode, pickedDate));
    }
    onClose();
  });

  useEffect(() => {
    let isOpen = true;

    function handleClose(pickedDate: Date | null): void {
      if (isOpen) {
        isOpen = false;
        reportResult(pickedDate);
      }
    }

    DateTimePickerAndroid.open({
      mode,
      value: getInitialDate(),
      timeZoneName: PICKER_TIME_ZONE,
      is24Hour: true,
      onValueChange: (_event, date) => handleClose(date),
      onDismiss: () => handleClose(null),
      onError: error => {
        logError('openDateTimeDialog', error);
        handleClose(null);
      },
    });

    return () => {
      if (isOpen) {
        isOpen = false;
        DateTimePickerAndroid.dismiss(mode);
      }
    };
  }, [mode]);

  return null;
}
