// A stop is an address, with the brackets of its route file, and then the text keys of what is pressed there.

export const ENTRANCE = [['/welcome'], ['/sign-in'], ['/register'], ['/join'], ['/reset?token=sample']];
export const WITHOUT_BUSINESS = [['/create-business']];
export const APPLICANT = [['/waiting']];
export const KIOSK = [['/kiosk'], ['/kiosk', 'kiosk.exit'], ['/kiosk', 'clock.states.in']];

export const EMPLOYEE = [
  ['/'],
  ['/', 'nav.account'],
  ['/clock'],
  ['/earnings'],
  ['/corrections/new'],
  ['/requests/new'],
  ['/requests/new', 'common.openCalendar'],
  ['/inventory'],
  ['/inventory/running-out'],
  ['/checklists'],
  ['/checklists/runs/[id]'],
  ['/assistant'],
  ['/notifications'],
  ['/sync'],
];

export const STOCK = [
  ['/inventory'],
  ['/inventory/new', 'inventory.details'],
  ['/inventory/[id]'],
  ['/inventory/[id]', 'inventory.kinds.waste'],
  ['/inventory/[id]/edit'],
  ['/inventory/areas'],
  ['/inventory/areas/[id]'],
  ['/inventory/count'],
  ['/inventory/count/[areaId]', 'count.asExpected'],
  ['/inventory/count/review'],
  ['/inventory/count/result'],
  ['/inventory/import'],
  ['/inventory/report'],
  ['/shopping'],
  ['/shopping', 'shopping.changeAmount'],
  ['/shopping', 'orders.order'],
  ['/shopping/orders/[id]'],
  ['/suppliers'],
  ['/suppliers', 'suppliers.add'],
];

export const MANAGEMENT = [
  ['/'],
  ['/roster'],
  ['/roster', 'roster.add'],
  ['/roster', 'roster.view.month'],
  ['/requests'],
  ['/requests', 'requests.tab.leave', 'common.decline'],
  ['/time-report'],
  ['/time-report', 'time.editOf'],
  ['/time-entries/[id]'],
  ['/checklists/templates'],
  ['/checklists/templates/[id]'],
  ['/staff'],
  ['/staff/invite'],
  ['/staff/[id]'],
  ['/staff/[id]', 'staff.roleAndPermissions'],
  ['/staff/[id]/details'],
  ['/events'],
  ['/events', 'events.add'],
  ['/settings'],
  ['/settings', 'common.language'],
  ['/settings/business'],
];
