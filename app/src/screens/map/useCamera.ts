import type { Position } from '@spotting/core/map/sphere';
import { useEffect, useMemo, useState } from 'react';
import { t } from '../../i18n/t';
import { findPhone } from '../../services/permissions/locationPermission';
import { showToast } from '../../store/toastStore';
import type { Camera } from './canvasProps';

const WHOLE_WORLD: Camera = { lat: 25, lon: 0, span: 360 };
/** The map opens wide enough for routes, and its button goes close enough for pins. */
const ROUTES_SPAN = 60;
const AIRPORT_SPAN = 0.15;

const cameraAt = ({ lat, lon }: Position, span: number): Camera => ({ lat, lon, span });

/** Centres on the phone if that is allowed, or else on the home airport. */
export function useCamera(home: Position | undefined) {
  const [moved, setMoved] = useState<Camera>();
  const opening = useMemo(() => (home ? cameraAt(home, ROUTES_SPAN) : WHOLE_WORLD), [home]);

  useEffect(() => {
    void findPhone({ askAgain: false }).then((phone) => {
      if (phone) setMoved((current) => current ?? cameraAt(phone, ROUTES_SPAN));
    });
  }, []);

  async function centre() {
    const place = (await findPhone({ askAgain: true })) ?? home;
    if (place) setMoved(cameraAt(place, AIRPORT_SPAN));
    else showToast({ tone: 'info', message: t('map.nowhere') });
  }

  return { camera: moved ?? opening, centre };
}
