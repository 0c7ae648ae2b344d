import { useEffect, useState } from 'react';
import { useServices } from '../ServicesContext';

/** One size serves every row and sheet: 48 dp at a density of 3. */
const ICON_SIZE_PX = 144;

const iconUrisByPackageId = new Map<string, string>();

/** Returns null until the icon has loaded, and for an app that has no readable icon. */
export function useAppIconUri(packageId: string): string | null {
  const { appCatalog } = useServices();
  const [loadedIcon, setLoadedIcon] = useState<{ packageId: string; uri: string } | null>(null);

  useEffect(() => {
    if (iconUrisByPackageId.has(packageId)) return;
    appCatalog.getIconUri(packageId, ICON_SIZE_PX).then(
      (uri) => {
        if (uri === null) return;
        iconUrisByPackageId.set(packageId, uri);
        setLoadedIcon({ packageId, uri });
      },
      () => setLoadedIcon(null),
    );
  }, [appCatalog, packageId]);

  if (loadedIcon?.packageId === packageId) return loadedIcon.uri;
  return iconUrisByPackageId.get(packageId) ?? null;
}
