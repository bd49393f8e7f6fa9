import {Ellipse, G, Path} from 'react-native-svg';
import type {Brush} from './Gradients';
import {BODY, REAR_DOOR_SEAM, SIDE_GLASS, WHEELS, WINDSCREEN} from './shapes';
import {Wheel} from './Wheel';

/** Every part of the car that never moves. */
export function Shell(brush: Brush) {
  const {paint, url} = brush;
  return (
    <>
      <Ellipse
        cx={400}
        cy={330}
        rx={398}
        ry={26}
        fill={url('floor')}
        opacity={0.6}
      />
      {[WHEELS.rear, WHEELS.front].map(x => (
        <Ellipse key={x} cx={x} cy={330} rx={110} ry={8} fill={url('shadow')} />
      ))}
      <Path
        d="M128 210H660L692 240V303L660 311H170L128 296Z"
        fill={paint.cabin}
      />
      <Path d={BODY} fill={url('body')} />

      {/* Light along the shoulder, over each arch and above the sill. */}
      <G fill={url('gleam')}>
        <Path
          opacity={0.5}
          d="M120 201C260 198 520 204 690 217 520 209 260 203 120 201Z"
        />
        <Path
          opacity={0.12}
          d="M90 222C150 200 230 202 300 206L600 214C480 232 330 236 262 228 220 196 150 204 90 222Z"
        />
        <Path
          opacity={0.3}
          d="M128 262A69.5 69.5 0 0 1 264 262 71 71 0 0 0 128 262Z"
        />
        <Path
          opacity={0.3}
          d="M556 262A69.5 69.5 0 0 1 692 262 71 71 0 0 0 556 262Z"
        />
        <Path
          opacity={0.22}
          d="M270 268C370 274 470 279 556 280L556 284C460 286 360 284 270 268Z"
        />
      </G>
      <Path
        d="M274 266C370 262 470 252 548 240L552 279C460 278 366 273 274 266Z"
        fill={paint.seam}
        opacity={0.14}
      />

      <Path d={WINDSCREEN} fill={url('glass')} />
      <Path d={SIDE_GLASS} fill={url('glass')} />
      <Path
        d="M300 142 330 139 300 192 262 190Z"
        fill={paint.gleam}
        opacity={0.06}
      />
      {/* Pillars, sill, diffuser, splitter and air intake. */}
      <G fill={paint.trim}>
        <Path d="M358 138H374L378 194H356ZM240 156 247 154 230 189H221Z" />
        <Path d="M256 296H564L568 306H251Z" />
        <Path d="M55 273C80 277 108 279 133 280L136 299 86 293C70 290 59 284 55 273Z" />
        <Path d="M683 297C706 298 730 297 749 294L752 299C738 304 712 305 680 305Z" />
        <Path d="M712 286C720 276 734 271 750.5 270L747 286Z" />
      </G>
      <G fill="none" strokeLinejoin="round" strokeLinecap="round">
        <Path d={SIDE_GLASS} stroke={paint.chrome} strokeWidth={2} />
        <G stroke={paint.seam} strokeWidth={1.2} opacity={0.7}>
          <Path d={REAR_DOOR_SEAM} />
          <Path d="M545 193C596 198 642 208 676 221M58 236C90 236 120 238 144 240" />
        </G>
        <Path d="M250 212H276" stroke={paint.chrome} strokeWidth={4.5} />
      </G>

      <Wheel {...brush} x={WHEELS.rear} />
      <Wheel {...brush} x={WHEELS.front} />
    </>
  );
}
