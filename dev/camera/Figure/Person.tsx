import type { Scene } from '../../simulation/scene';

const FEATURE_COLOR = '#4A5478';
const FEATURE_SHIFT_PER_DEG = 1.2;

/** Drawn around the centre of an oval that is 340 units high, as seen in a mirror. */
export function Person({
  areEyesOpen,
  pitchDeg,
  yawDeg,
}: Pick<Scene, 'areEyesOpen' | 'pitchDeg' | 'yawDeg'>) {
  const featureOffset = `${-yawDeg * FEATURE_SHIFT_PER_DEG} ${-pitchDeg * FEATURE_SHIFT_PER_DEG}`;
  return (
    <>
      <rect
        fill="#2B3556"
        height={2000}
        rx={220}
        width={440}
        x={-220}
        y={142}
      />
      <rect fill="#8F97B8" height={110} rx={28} width={76} x={-38} y={60} />
      <ellipse cy={-6} fill="#A5ACC8" rx={90} ry={118} />
      <g
        fill="none"
        stroke={FEATURE_COLOR}
        strokeLinecap="round"
        strokeWidth={4}
        transform={`translate(${featureOffset})`}
      >
        {[-34, 34].map((x) => (
          <ellipse
            className="figure-eye"
            cx={x}
            cy={-20}
            fill={FEATURE_COLOR}
            key={x}
            rx={6}
            ry={areEyesOpen ? 6 : 0.1}
          />
        ))}
        <path d="M-8 22 Q0 28 8 22" opacity={0.4} />
        <path d="M-24 52 Q0 68 24 52" />
      </g>
    </>
  );
}
