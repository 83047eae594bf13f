import { useEffect, useState } from "react";
import type { ReactNode } from "react";
import { MOTION } from "../theme/tokens";
import { SheetModal } from "./SheetModal";
import type { SheetProps } from "./SheetModal";

/** A bottom sheet. `children` mount on opening and unmount after the closing animation. */
export function Sheet(props: SheetProps): ReactNode {
  const { isOpen } = props;
  const [isMounted, setIsMounted] = useState(isOpen);
  if (isOpen && !isMounted) setIsMounted(true);

  useEffect(() => {
    if (isOpen || !isMounted) return undefined;
    const timer = setTimeout(() => setIsMounted(false), MOTION.durationMs);
    return () => clearTimeout(timer);
  }, [isOpen, isMounted]);

  return isMounted && <SheetModal {...props} />;
}
