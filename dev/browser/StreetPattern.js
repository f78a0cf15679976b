import { useId } from 'react';

/** Fills an <svg> with a repeating street plan that is anchored at `origin`. */
export function StreetPattern({ origin }) {
  const patternId = useId();
  return (
    <>
      <pattern
        id={patternId}
        width="360"
        height="300"
        patternUnits="userSpaceOnUse"
        patternTransform={`translate(${origin.x - 150} ${origin.y - 128}) rotate(-7)`}
      >
        <rect width="360" height="300" fill="#E9EBE4" />
        <path d="M8 152h62v50H8zM262 56h56v38h-56zM196 252h52v40h-52z" fill="#CDE4C4" />
        <path d="M272 214q24-12 42 2t-4 26t-38-2t0-26" fill="#BFDCF0" />
        <path
          d="M88 62h24v30H88zM130 60h46v14h-46zM130 80h20v14h-20zM196 62h48v28h-48zM88 108h24v24H88zM162 110h16v22h-16zM198 108h20v24h-20zM226 108h20v14h-20zM88 156h24v42H88zM130 158h46v16h-46zM198 156h46v38h-46zM264 156h22v20h-22zM294 158h24v38h-24zM14 62h52v26H14zM16 108h22v22H16zM130 216h44v22h-44zM20 220h46v54H20zM132 10h42v30h-42zM268 108h46v22h-46z"
          fill="#DADCD3"
        />
        <path
          d="M0 50h360M0 100h360M0 208h360M78 246h176M121 0v300M254 0v300M328 0v300"
          stroke="white"
          strokeWidth="3"
        />
        <path d="M78 0v300M187 0v300" stroke="white" strokeWidth="7" />
        <path d="M0 143h360" stroke="#FBE3A1" strokeWidth="9" />
      </pattern>
      <rect width="100%" height="100%" fill={`url(#${patternId})`} />
    </>
  );
}
