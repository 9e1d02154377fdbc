import { buildPngLogo } from "../logo-images";

export const SQUARE_LOGO = buildPngLogo(8, 8);
export const WIDE_LOGO = buildPngLogo(16, 8);
