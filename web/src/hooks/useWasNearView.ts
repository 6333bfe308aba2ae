import { useEffect, useRef, useState, type RefObject } from 'react';

/** Turns true, for good, once the element has come within a screen of being seen. */
export function useWasNearView<Target extends Element>(
  already: boolean,
): [RefObject<Target | null>, boolean] {
  const target = useRef<Target>(null);
  const [wasNear, setWasNear] = useState(already);
  if (already && !wasNear) setWasNear(true);
  useEffect(() => {
    if (wasNear || !target.current) return;
    const observer = new IntersectionObserver(
      (sightings) => sightings.some(({ isIntersecting }) => isIntersecting) && setWasNear(true),
      { rootMargin: '100%' },
    );
    observer.observe(target.current);
    return () => observer.disconnect();
  }, [wasNear]);
  return [target, wasNear];
}
