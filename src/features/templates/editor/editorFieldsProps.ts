import type { EditorScrollRef } from './SortableList';
import type { SetField } from '../form/formValues';

/** The props of the part of the editor that differs between template types. */
export interface EditorFieldsProps<Values> {
  values: Values;
  setField: SetField<Values>;
  scrollRef: EditorScrollRef;
}
