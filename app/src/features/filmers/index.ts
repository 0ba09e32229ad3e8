export { FilmingNow } from './own/filming-now';
export { PageRow } from './own/page-row';
export { FilmerPageScreen } from './page/page-screen';
export { NobodyFilmed } from './nobody-filmed';
export { PlanRow } from './plan-row';
export { useHappening } from './queries';
export { SpotFilming, SpotPlans } from './spot-filming';
