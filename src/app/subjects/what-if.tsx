export { WhatIfScreen as default } from "@/screens/subjects/WhatIfScreen";
