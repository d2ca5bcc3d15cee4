import { useQuery } from '@tanstack/react-query';
import { Loaded } from '@/components/ui';

/** Few people open the console, and it needs a connection anyway, so a browser fetches its code on demand. */
export const adminPage = (name: keyof typeof import('./pages')) =>
  function AdminPage() {
    const code = useQuery({
      queryKey: ['adminPages'],
      queryFn: () => import('./pages'),
      staleTime: 'static',
      structuralSharing: false,
    });
    return <Loaded query={code}>{({ [name]: Page }) => <Page />}</Loaded>;
  };
