import type { Schemas } from '../types';

export type Organization = Schemas['OrganizationResponse'];
export type StaffMember = Schemas['StaffMemberResponse'];
export type Template = Schemas['TemplateResponse'];
export type TemplateDose = Template['doses'][number];
