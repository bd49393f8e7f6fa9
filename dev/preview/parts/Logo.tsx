import logo from '../../../src/assets/logo.svg';

export const Logo = ({size}: {size: number}) => (
  <img src={logo} width={size} height={size} alt="" />
);

export const Favicon = () => <link rel="icon" href={logo} />;
