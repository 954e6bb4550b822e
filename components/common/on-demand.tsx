import { useQuery } from '@tanstack/react-query';
import type { ComponentType } from 'react';
import { Unreachable } from '@/lib/api';
import { Loaded } from './loaded';

/** Like React.lazy, but code that could not be fetched says so in place, and can be asked for again. */
export function onDemand<Props extends object>(
  name: string,
  load: () => Promise<{ default: ComponentType<Props> }>,
) {
  const queryFn = () => load().catch(() => Promise.reject(new Unreachable()));
  return function OnDemand(props: Props) {
    const code = useQuery({
      queryKey: ['code', name],
      queryFn,
      staleTime: Infinity,
      gcTime: Infinity,
      structuralSharing: false,
    });
    return <Loaded live={code}>{({ default: Part }) => <Part {...props} />}</Loaded>;
  };
}
