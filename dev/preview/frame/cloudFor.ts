import {ApiError} from '@fobless/protocol';
import {apiCalls} from '../../../platform/cloud/apiCalls';
import {createCloud} from '../../../platform/cloud/createCloud';
import type {CloudServices} from '../../../src/services/Services';
import type {Backend} from '../world/Backend';

/** The page's errors are of the page's class, which the app in this frame would not recognise. */
function rethrowHere({failure}: ApiError): never {
  throw new ApiError(failure.code, failure);
}

export function cloudFor({cloud}: Backend): CloudServices {
  if (typeof cloud === 'string') {
    return createCloud(cloud);
  }
  const {api, ...feeds} = cloud.cloudForPhone();
  return {
    ...feeds,
    api: {
      ...apiCalls(
        name => input => api[name](input as never).catch(rethrowHere),
      ),
      setToken: token => api.setToken(token),
    },
  };
}
