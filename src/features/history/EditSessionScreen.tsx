import { useFormik } from 'formik';
import type { ReactElement } from 'react';

import type { Session } from '@/domain/session/session';
import { useTranslation } from '@/i18n/TranslationProvider';
import { useCorrectSession, useSession } from '@/queries/sessions';
import { useSettings } from '@/queries/settings';
import type { RootScreenProps } from '@/routes';
import { NavigationBar } from '@/ui/NavigationBar';
import { QueryContent } from '@/ui/QueryContent';
import { Screen } from '@/ui/Screen';
import { showToast } from '@/ui/toast';

import { ResultFields } from './ResultFields';
import { createResultValues, parseResultValues, validateResultValues } from './resultValues';
import { SessionFormLayout } from './SessionFormLayout';
import { SessionTitle } from './SessionTitle';

function EditSessionForm({ session }: { session: Session }): ReactElement {
  const { t } = useTranslation();
  const correction = useCorrectSession();
  const context = { originalFields: session, distanceUnit: useSettings().distanceUnit };
  const form = useFormik({
    initialValues: createResultValues(context),
    validate: (values) => validateResultValues(values, context, t),
    onSubmit: (values) =>
      correction.mutate(
        { id: session.id, ...parseResultValues(values, context) },
        { onSuccess: () => showToast(t('history.form.updated')) },
      ),
  });
  return (
    <SessionFormLayout title={t('history.detail.edit')} form={form} saveStatus={correction.status}>
      <SessionTitle session={session} />
      <ResultFields
        type={session.type}
        values={form.values}
        errors={form.errors}
        onChange={(changes) => form.setValues((values) => ({ ...values, ...changes }))}
      />
    </SessionFormLayout>
  );
}

export function EditSessionScreen({ route }: RootScreenProps<'EditSession'>): ReactElement {
  const query = useSession(route.params.sessionId);
  return (
    <Screen>
      {!(query.isSuccess && query.data !== null) && <NavigationBar dismissal="close" />}
      <QueryContent query={query}>
        {(session) => session && <EditSessionForm session={session} />}
      </QueryContent>
    </Screen>
  );
}
