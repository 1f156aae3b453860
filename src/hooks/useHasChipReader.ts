import { useEffect, useState } from 'react';

import { useServices } from './useServices';

/** False on a tablet and on a phone without NFC. A reader that is switched off still counts. */
export function useHasChipReader(): boolean {
  const { device, chipReader } = useServices();
  const [isSupported, setIsSupported] = useState(true);

  useEffect(() => {
    void chipReader
      .getAvailability()
      .then((availability) => setIsSupported(availability !== 'unsupported'));
  }, [chipReader]);

  return isSupported && !device.getInfo().isTablet;
}
