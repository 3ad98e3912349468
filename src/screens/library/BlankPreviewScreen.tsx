import { useMemo, type ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import FormPageViewer from '../../components/formPage/FormPageViewer';
import { useShareExport } from '../../components/share/useShareExport';
import BottomBar from '../../components/ui/BottomBar';
import Button from '../../components/ui/Button';
import IconButton from '../../components/ui/IconButton';
import Screen from '../../components/ui/Screen';
import TopBar from '../../components/ui/TopBar';
import { useLayout } from '../../hooks/useLayout';
import type { ScreenProps } from '../../navigation/routes';
import { exportBlankForm } from '../../redux/share/thunks';
import { getFormTemplate } from '../../templates/catalog';
import { commonStyles } from '../../theme/commonStyles';
import { getPreviewFocus } from './previewFocus';

export default function BlankPreviewScreen({
  navigation,
  route,
}: ScreenProps<'BlankPreview'>): ReactElement {
  const { formCode, targetId } = route.params;
  const template = getFormTemplate(formCode);
  const focus = useMemo(() => getPreviewFocus(template, targetId), [template, targetId]);
  const { isLandscape } = useLayout();
  const insets = useSafeAreaInsets();
  const { shareExport } = useShareExport();
  const shareForm = (): void => shareExport(exportBlankForm(formCode));

  return (
    <Screen>
      <TopBar
        title={template.shortTitle}
        subtitle={`${formCode} · Blank form`}
        onBack={navigation.goBack}
      >
        {isLandscape && <IconButton icon="share" label="Share" onPress={shareForm} />}
      </TopBar>
      <View style={[commonStyles.fill, isLandscape && { marginBottom: insets.bottom }]}>
        <FormPageViewer
          key={formCode}
          template={template}
          focus={focus}
          controls={isLandscape ? 'floating' : 'bar'}
        />
      </View>
      {!isLandscape && (
        <BottomBar>
          <Button label="Share blank PDF" icon="share" onPress={shareForm} />
        </BottomBar>
      )}
    </Screen>
  );
}
