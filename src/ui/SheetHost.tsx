import {
  createContext,
  Fragment,
  use,
  useId,
  useLayoutEffect,
  useState,
  type Dispatch,
  type PropsWithChildren,
  type ReactElement,
  type ReactNode,
  type SetStateAction,
} from 'react';

import { Column } from './Flex';

type SheetsById = ReadonlyMap<string, ReactNode>;

const SetSheetsContext = createContext<Dispatch<SetStateAction<SheetsById>> | null>(null);

/**
 * Renders open sheets above the navigator. Native modals are avoided: iOS cannot present one while
 * another is closing, and on Android they cover toasts.
 */
export function SheetHost({ children }: PropsWithChildren): ReactElement {
  const [sheetsById, setSheetsById] = useState<SheetsById>(new Map());
  return (
    <SetSheetsContext value={setSheetsById}>
      {/* A view that became non-collapsible with aria-hidden would remount the native screens. */}
      <Column flex={1} collapsable={false} aria-hidden={sheetsById.size > 0}>
        {children}
      </Column>
      {[...sheetsById].map(([id, sheet]) => (
        <Fragment key={id}>{sheet}</Fragment>
      ))}
    </SetSheetsContext>
  );
}

/** Moves `children` to the `SheetHost`, where they receive only the host's React contexts. */
export function SheetPortal({ children }: PropsWithChildren): null {
  const id = useId();
  const setSheetsById = use(SetSheetsContext);
  if (setSheetsById === null) throw new Error('SheetPortal requires a SheetHost');

  useLayoutEffect(() => {
    setSheetsById((sheetsById) => new Map(sheetsById).set(id, children));
  }, [children, id, setSheetsById]);

  useLayoutEffect(() => {
    return () =>
      setSheetsById((sheetsById) => new Map([...sheetsById].filter(([key]) => key !== id)));
  }, [id, setSheetsById]);
  return null;
}
