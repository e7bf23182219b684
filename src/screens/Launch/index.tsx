import { BrandMark, Column } from '@/components/atoms';
import { ScreenSurface } from '@/components/templates';

/** Continues the native launch screen while the database opens. */
export function LaunchScreen() {
  return (
    <ScreenSurface>
      <Column
        accessible
        aria-label="Starting Clockface"
        isCentered
        isFlexible
        role="progressbar"
      >
        <BrandMark size={96} />
      </Column>
    </ScreenSurface>
  );
}
