import { useMemo, type ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import FormPageViewer from '../../components/formPage/FormPageViewer';
import { useAppearanceCount } from '../../components/formPage/useAppearanceCount';
import { useShareBlankForm } from '../../components/share/useShareBlankForm';
import IconButton from '../../components/ui/IconButton';
import Screen from '../../components/ui/Screen';
import TopBar from '../../components/ui/TopBar';
import type { ScreenProps } from '../../navigation/routes';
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
  const appearanceCount = useAppearanceCount();
  const shareBlankForm = useShareBlankForm();
  const paddingBottom = useSafeAreaInsets().bottom;

  return (
    <Screen>
      <TopBar
        title={template.shortTitle}
        subtitle={`${formCode} · Blank form`}
        onBack={navigation.goBack}
      >
        <IconButton icon="share" label="Share" onPress={() => shareBlankForm(formCode)} />
      </TopBar>
      <View style={[commonStyles.fill, { paddingBottom }]}>
        <FormPageViewer
          key={formCode}
          template={template}
          appearanceCount={appearanceCount}
          focus={focus}
        />
      </View>
    </Screen>
  );
}
