import { memo } from "react";
import ControlFace from "../../../phone/components/surface/ControlFace";
import { boxOf, drawable } from "./drawable";

/** One control on a board of that size. It is drawn again only when it has changed. */
export default memo(function Piece({ control, width, height }) {
  const full = drawable(control, width / height);
  return (
    <div className="piece" data-testid={`piece-${control.id}`} style={boxOf(control)}>
      <ControlFace control={full} width={full.w * width} height={full.h * height} />
    </div>
  );
});
