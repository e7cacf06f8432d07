import { UserRound } from "lucide-react";
import { useEffect, useRef, useState } from "react";

import { RemoteImage } from "@/components/remote-image";

/** Loads the photo once it is in view, so that a long table does not delay other requests. */
export function Avatar({ photoUrl }) {
  const elementRef = useRef(null);
  const [wasInView, setWasInView] = useState(false);

  useEffect(() => {
    const observer = new IntersectionObserver((entries) => {
      if (entries.some((entry) => entry.isIntersecting)) setWasInView(true);
    });
    observer.observe(elementRef.current);
    return () => observer.disconnect();
  }, []);

  return (
    <span ref={elementRef} className="avatar">
      <RemoteImage url={wasInView ? photoUrl : null} alt="" fallback={<UserRound />} />
    </span>
  );
}
