import type { Scene } from '../../simulation/scene';

import { useLayoutEffect, useRef } from 'react';

import { Person } from './Person';

const OVAL_HEIGHT = 340;

/** Returns the bounds of the oval that the app draws over `view`, or of the middle of `view`. */
function findOvalBounds(view: SVGSVGElement): DOMRect {
  const viewBounds = view.getBoundingClientRect();
  const ovalBounds = [...document.querySelectorAll('ellipse')]
    .filter((ellipse) => !view.contains(ellipse))
    .map((ellipse) => ellipse.getBoundingClientRect())
    .find(({ height }) => height > viewBounds.height / 8);
  const { height, width, x, y } = viewBounds;
  return ovalBounds ?? new DOMRect(x, y + height / 4, width, height / 2);
}

function getOvalTransform(view: SVGSVGElement): string {
  const viewBounds = view.getBoundingClientRect();
  const { height, width, x, y } = findOvalBounds(view);
  return `translate(${x + width / 2 - viewBounds.x} ${y + height / 2 - viewBounds.y}) scale(${height / OVAL_HEIGHT})`;
}

function Photo({ yawDeg }: { yawDeg: number }) {
  return (
    <g transform={`rotate(-4) skewY(${yawDeg / 3})`}>
      <rect fill="#F4F1EA" height={270} rx={4} width={210} x={-105} y={-135} />
      <rect fill="#7C86A8" height={250} width={190} x={-95} y={-125} />
      <svg
        height={250}
        viewBox="-133 -160 266 350"
        width={190}
        x={-95}
        y={-125}
      >
        <Person areEyesOpen pitchDeg={0} yawDeg={0} />
      </svg>
    </g>
  );
}

/** Draws `scene`. Like a real person, the figure lines itself up with the oval on the screen. */
export function Figure({ scene }: { scene: Scene }) {
  const groupRef = useRef<SVGGElement>(null);
  useLayoutEffect(() => {
    const group = groupRef.current;
    if (group?.ownerSVGElement) {
      group.setAttribute('transform', getOvalTransform(group.ownerSVGElement));
    }
  });

  return (
    <svg aria-hidden className="camera-view simulated-view">
      {scene.identity !== null && (
        <g ref={groupRef}>
          {scene.hasSecondFace && (
            <g opacity={0.7} transform="translate(135 -50) scale(0.8)">
              <Person areEyesOpen pitchDeg={0} yawDeg={10} />
            </g>
          )}
          <g
            transform={`translate(${-scene.offsetX * OVAL_HEIGHT} 0) scale(${1 / scene.distance})`}
          >
            {scene.isPhoto ? (
              <Photo yawDeg={scene.yawDeg} />
            ) : (
              <Person {...scene} />
            )}
          </g>
        </g>
      )}
      <rect
        height="100%"
        opacity={0.85 * (1 - scene.brightness)}
        width="100%"
      />
    </svg>
  );
}
