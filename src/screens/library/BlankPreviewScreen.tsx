import { useMemo, type ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import FormPageViewer from '../../components/formPage/FormPageViewer';
import { getCellRect } from '../../components/formPage/hitTest';
import type { PageFocus } from '../../components/formPage/pageView';
import { useShareExport } from '../../components/share/useShareExport';
import { BottomBar, Button, IconButton, Screen, TopBar } from '../../components/ui';
import type { ChecklistTemplate, FormTemplate } from '../../domain/formModel/template';
import { useLayout } from '../../hooks/useLayout';
import type { ScreenProps } from '../../navigation/routes';
import { exportBlankForm } from '../../redux/share/thunks';
import { getFormTemplate } from '../../templates/catalog';
import { commonStyles } from '../../theme/commonStyles';

/** `targetId` is a field or task id. */
function getPreviewFocus(
  template: FormTemplate | ChecklistTemplate,
  targetId: string | undefined,
): PageFocus | null {
  const items = 'tasks' in template ? template.tasks : template.fields;
  const target = items.find(({ id }) => id === targetId);
  return target ? { rect: getCellRect(target), mode: 'zoom', isHighlighted: true } : null;
}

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
