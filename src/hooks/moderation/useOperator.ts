import {useQuery, type UseQueryResult} from '@tanstack/react-query';
import type {Operator} from '../../services/api/generated';
import {getOperatorOptions} from '../../services/api/generated/@tanstack/react-query.gen';

export function useOperator(): UseQueryResult<Operator> {
  return useQuery(getOperatorOptions());
}
