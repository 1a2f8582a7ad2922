import type { MutationStatus } from '@tanstack/react-query';
import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTranslation } from '@/i18n/TranslationProvider';
import { Button } from '@/ui/Button';
import { FieldError } from '@/ui/FieldError';
import { NavigationBar } from '@/ui/NavigationBar';
import { FormScrollView } from '@/ui/Screen';
import { screenMargin, spacing } from '@/ui/tokens';
import { UnsavedChangesGuard } from '@/ui/UnsavedChangesGuard';

interface SessionFormLayoutProps extends PropsWithChildren {
  title: string;
  form: { dirty: boolean; isValid: boolean; submitForm: () => Promise<unknown> };
  saveStatus: MutationStatus;
}

export function SessionFormLayout(props: SessionFormLayoutProps): ReactElement {
  const { title, form, saveStatus, children } = props;
  const { t } = useTranslation();
  return (
    <>
      <NavigationBar
        title={title}
        dismissal="close"
        actions={
          <Button
            title={t('common.save')}
            size="small"
            isDisabled={!form.isValid || saveStatus === 'pending' || saveStatus === 'success'}
            onPress={form.submitForm}
          />
        }
      />
      {saveStatus === 'error' && (
        <View style={styles.saveError}>
          <FieldError message={t('common.writeFailed')} />
        </View>
      )}
      <FormScrollView>{children}</FormScrollView>
      <UnsavedChangesGuard hasChanges={form.dirty} isSaved={saveStatus === 'success'} />
    </>
  );
}

const styles = StyleSheet.create({
  saveError: { paddingHorizontal: screenMargin, paddingBottom: spacing.sm },
});
