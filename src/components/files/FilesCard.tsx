export function FilesCard(_props: { patientId: string; isOutlined?: boolean }) {
  return null;
}
