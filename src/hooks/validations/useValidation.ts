import { useCallback, useEffect, useState } from 'react';

import { getLogFailure, type LogFailure } from '../../services/storage/storageError';
import type { Validation } from '../../services/validations/validation';
import { useServices } from '../useServices';

type ValidationState =
  | { status: 'loading' }
  | { status: 'missing' }
  | { status: 'failed'; failure: LogFailure }
  | { status: 'ready'; validation: Validation };

/** Follows one row of the log. The second element reads it again. */
export function useValidation(id: string): [ValidationState, () => Promise<void>] {
  const { validationLog } = useServices();
  const [state, setState] = useState<ValidationState>({ status: 'loading' });

  const loadValidation = useCallback(
    () =>
      validationLog.getValidation(id).then(
        (validation) =>
          setState(validation ? { status: 'ready', validation } : { status: 'missing' }),
        (error: unknown) => setState({ status: 'failed', failure: getLogFailure(error) }),
      ),
    [validationLog, id],
  );

  useEffect(() => {
    void loadValidation();
    return validationLog.subscribe(() => void loadValidation());
  }, [validationLog, loadValidation]);

  return [state, loadValidation];
}
