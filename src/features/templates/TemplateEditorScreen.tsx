import { useFormik, type FormikHelpers } from 'formik';
import { useDeferredValue, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import { useAnimatedRef } from 'react-native-reanimated';

import { useTranslation } from '@/i18n/TranslationProvider';
import { useSettings } from '@/queries/settings';
import type { RootScreenProps } from '@/routes';
import { FieldError } from '@/ui/FieldError';
import { FormScrollView, Screen } from '@/ui/Screen';
import { screenMargin, spacing } from '@/ui/tokens';
import { UnsavedChangesGuard } from '@/ui/UnsavedChangesGuard';

import { EditorNavigationBar } from './editor/EditorNavigationBar';
import { EditorTotals } from './editor/EditorTotals';
import { NameField } from './editor/NameField';
import type { EditorScrollRef } from './editor/SortableList';
import { useSaveTemplate } from './editor/useSaveTemplate';
import { createFormValues } from './form/createFormValues';
import type { FormValues } from './form/formValues';
import { parseFormValues } from './form/parseFormValues';
import { validateForm } from './form/validateForm';
import { StagesFields } from './stages/StagesFields';
import { StrengthFields } from './strength/StrengthFields';
import { TabataFields } from './tabata/TabataFields';

interface TypeFieldsProps {
  values: FormValues;
  setField: FormikHelpers<FormValues>['setFieldValue'];
  scrollRef: EditorScrollRef;
}

function TypeFields({ values, ...props }: TypeFieldsProps): ReactElement {
  switch (values.type) {
    case 'strength':
      return <StrengthFields values={values} {...props} />;
    case 'running':
    case 'cycling':
      return <StagesFields values={values} {...props} />;
    case 'tabata':
      return <TabataFields values={values} {...props} />;
  }
}

/**
 * Formik's context would render every field on each keystroke. The values are passed as props to
 * memoized cards instead, together with `setFieldValue`, whose identity is stable.
 */
export function TemplateEditorScreen({ route }: RootScreenProps<'TemplateEditor'>): ReactElement {
  const { templateId, initialDefinition, hasUnsavedContent = false } = route.params;
  const { t } = useTranslation();
  const settings = useSettings();
  const scrollRef = useAnimatedRef<KeyboardAwareScrollViewRef>();
  const { saveTemplate, isSaved, hasFailed } = useSaveTemplate(templateId);
  const [initialValues] = useState(() => createFormValues(initialDefinition));

  const { values, dirty, isSubmitting, setFieldValue, submitForm } = useFormik({
    initialValues,
    validate: (submittedValues) => validateForm(t, submittedValues, settings).errors,
    // The totals need the parsed definition as well as the errors, so the render validates instead.
    validateOnChange: false,
    onSubmit: (submittedValues, { setSubmitting }) =>
      saveTemplate(parseFormValues(submittedValues, settings), () => setSubmitting(false)),
  });
  // A typed digit is shown before the whole form has been validated and totalled.
  const { definition, errors } = validateForm(t, useDeferredValue(values), settings);
  const [firstError] = Object.values(errors);

  return (
    <Screen>
      <EditorNavigationBar
        type={values.type}
        canSave={firstError === undefined && !isSubmitting}
        onSave={submitForm}
      />
      <EditorTotals definition={definition} errorMessage={firstError} />
      {hasFailed && (
        <View style={styles.saveError}>
          <FieldError message={t('common.writeFailed')} />
        </View>
      )}
      <FormScrollView ref={scrollRef}>
        <NameField
          initialName={initialValues.name}
          isInvalid={errors.name !== undefined}
          setField={setFieldValue}
        />
        <TypeFields values={values} setField={setFieldValue} scrollRef={scrollRef} />
      </FormScrollView>
      <UnsavedChangesGuard hasChanges={dirty || hasUnsavedContent} isSaved={isSaved} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  saveError: { paddingHorizontal: screenMargin, paddingBottom: spacing.sm },
});
