const DEFAULT_DATABASE_URL = 'mysql+pymysql://root@127.0.0.1:3306/tidemark_dev';

export const API_PORT = Number(process.env.E2E_PORT ?? 8100);
export const PREVIEW_PORT = API_PORT + 1;
export const API_URL = `http://127.0.0.1:${API_PORT}`;
export const PREVIEW_URL = `http://127.0.0.1:${PREVIEW_PORT}`;
export const DATABASE_URL = (process.env.DATABASE_URL ?? DEFAULT_DATABASE_URL).replace(
  /(\?.*)?$/,
  '_e2e$1',
);

export const VIEWPORTS = {
  phone: { width: 390, height: 844 },
  smallPhone: { width: 360, height: 640 },
  tablet: { width: 1180, height: 820 },
};
