import type { ReactNode } from 'react';

import { Loaded } from '../list/Loaded';
import { Skeleton } from '../list/Skeleton';
import { Notice } from '../Notice';
import type { Form } from './form';

interface Props {
  form: Form;
  /** How many rows stand in for the fields while their values are read. */
  rows: number;
  children: ReactNode;
}

export function FormBody({ form: { opening, rootError }, rows, children }: Props) {
  const skeleton = <Skeleton rows={rows} />;
  if (opening)
    return (
      <Loaded query={opening} skeleton={skeleton}>
        {() => skeleton}
      </Loaded>
    );
  return (
    <>
      {children}
      {rootError !== undefined && <Notice tone="bad" text={rootError} />}
    </>
  );
}
