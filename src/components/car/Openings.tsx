import {G, Path} from 'react-native-svg';
import type {Brush} from './Gradients';
import {
  FRONT_DOOR,
  FRONT_DOOR_GLASS,
  FRONT_DOOR_OPEN,
  REAR_SCREEN,
  TAILGATE,
  TAILGATE_OPEN,
} from './shapes';

type Props = Brush & {open: boolean};

export function Tailgate({open, paint, url}: Props) {
  return (
    <>
      {open && (
        <G fill="none" strokeLinecap="round">
          <Path d="M186 162 176 112" stroke={paint.rimDark} strokeWidth={3} />
          <Path
            d="M63 225 74 222C76 210 80 202 92 198 140 182 196 152 258 141"
            stroke={paint.seat}
            strokeWidth={4}
          />
        </G>
      )}
      <G transform={open ? TAILGATE_OPEN : 'rotate(0)'}>
        <Path d={TAILGATE} fill={url('body')} />
        <Path d={REAR_SCREEN} fill={url('glass')} />
        <Path d="M60 208 84 207 78 217H61Z" fill={paint.tailOff} />
      </G>
    </>
  );
}

export function FrontDoor({open, paint, url}: Props) {
  return (
    <G strokeLinecap="round" strokeLinejoin="round">
      {open && (
        <>
          <Path d={FRONT_DOOR} fill={paint.cabin} />
          <G fill="none" stroke={paint.seat}>
            <Path d="M386 164 389 176" strokeWidth={16} />
            <Path d="M392 200 408 264 462 256" strokeWidth={24} />
          </G>
        </>
      )}
      <G transform={open ? FRONT_DOOR_OPEN : 'rotate(0)'}>
        {open && (
          <>
            <Path
              d={FRONT_DOOR}
              fill={url('body')}
              stroke={paint.chrome}
              strokeWidth={2}
            />
            <Path
              d={FRONT_DOOR_GLASS}
              fill={url('glass')}
              stroke={paint.chrome}
              strokeWidth={3}
            />
          </>
        )}
        <Path
          d="M540 199C548 224 548 262 541 290H372C366 260 364 226 368 196"
          fill="none"
          stroke={paint.seam}
          strokeWidth={1.2}
          opacity={0.7}
        />
        <Path
          d="M420 144 452 156 428 194H392Z"
          fill={paint.gleam}
          opacity={0.06}
        />
        <Path d="M388 216H414" stroke={paint.chrome} strokeWidth={4.5} />
        <Path d="M498 192 516 190 524 197 504 201Z" fill={paint.trim} />
        <Path
          d="M482 183C484 177 498 178 506 184 512 190 508 196 498 196 486 196 480 193 482 183Z"
          fill={url('body')}
          stroke={paint.seam}
          strokeWidth={0.8}
        />
      </G>
    </G>
  );
}
