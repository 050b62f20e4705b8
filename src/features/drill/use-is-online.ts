import { useEffect, useState } from 'react';

import { useServices } from '@/providers/services-context';

/** Returns false until the device is known to be online. */
export function useIsOnline(): boolean {
  const { network } = useServices();
  const [wasOnlineAtMount, setWasOnlineAtMount] = useState(false);
  // The first query can take seconds, so a change event outranks its result.
  const [isReportedOnline, setIsReportedOnline] = useState<boolean>();

  useEffect(() => {
    network.isOnline().then(setWasOnlineAtMount, () => undefined);
    return network.subscribe(setIsReportedOnline);
  }, [network]);

  return isReportedOnline ?? wasOnlineAtMount;
}
