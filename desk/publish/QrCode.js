import { memo } from "react";
import { encode } from "uqr";

// The standard asks for this many blank modules around a code.
const QUIET_ZONE = 4;
const LEAST_MODULE_PX = 3;

/** About `width` pixels wide: each module gets whole pixels, since blurred edges cost scans. */
export default memo(function QrCode({ url, width, testId }) {
  const { data, size } = encode(url, { ecc: "M", border: QUIET_ZONE });
  const side = size * Math.max(LEAST_MODULE_PX, Math.floor(width / size));
  const modules = data.flatMap((row, y) =>
    row.map((dark, x) => (dark ? `M${x} ${y}h1v1h-1z` : "")),
  );
  return (
    <svg
      className="qr"
      role="img"
      aria-label={`QR code of ${url}`}
      data-testid={testId}
      width={side}
      height={side}
      viewBox={`0 0 ${size} ${size}`}
    >
      <path d={modules.join("")} />
    </svg>
  );
});
